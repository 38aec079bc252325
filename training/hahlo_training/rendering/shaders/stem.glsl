// A stem is a ribbon that faces the observer, shaded as a cylinder.
VARYING vec4 view;          // Unit vector towards the stem, distance, fog.
VARYING vec4 shape;         // Offset from the axis, radius, height above the base, world height.
flat VARYING vec4 lower;    // Colour and layer of the lower bark.
flat VARYING vec4 upper;    // Colour and layer of the upper bark.
flat VARYING vec4 patches;  // Colour and amount of moss or lichen.
flat VARYING vec4 mapping;  // Height of the bark transition, tile width, phase, contrast.
flat VARYING vec2 knots;    // Darkness and vertical spacing of branch scars.

#ifdef VERTEX_STAGE
in vec3 in_polar;
in vec4 in_shape;
in vec4 in_lower;
in vec4 in_upper;
in vec4 in_patches;
in vec4 in_mapping;
in vec2 in_knots;

void main() {
    gl_Position = project(in_polar);
    float azimuth = radians(in_polar.x);
    view = vec4(sin(azimuth), cos(azimuth), in_polar.z, get_fog(in_polar.z));
    shape = in_shape;
    lower = in_lower;
    upper = in_upper;
    patches = in_patches;
    mapping = in_mapping;
    knots = in_knots;
}
#else
uniform sampler2DArray barks;
uniform float mean_level;
out vec4 color;

void main() {
    float height = shape.z;
    float sine = clamp(shape.x / shape.y, -1.0, 1.0);
    float cosine = sqrt(1.0 - sine * sine);
    vec2 surface = vec2(shape.y * sine * (1.3 - 0.3 * cosine), height) + mapping.z * vec2(7.0, 31.0);
    vec3 blotch = texture(noise, surface * vec2(0.6, 0.22)).rgb - 0.5;

    vec2 uv = surface / mapping.y * vec2(1.0, -0.25);
    float upper_weight = smoothstep(0.55, 1.45, height / mapping.x + 1.2 * blotch.r);
    vec3 detail = mix(
        texture(barks, vec3(uv, lower.a), -0.7).rgb,
        texture(barks, vec3(uv, upper.a), -0.7).rgb,
        upper_weight) / mean_level - 1.0;
    vec3 albedo = mix(lower.rgb, upper.rgb, upper_weight) * (1.0 + 0.7 * blotch.b);
    float speckle = texture(noise, surface * vec2(1.9, 1.3), -0.7).b - 0.5;
    float patch_weight = smoothstep(0.0, 0.25, blotch.g + speckle + 0.35 * max(1.0 - height, 0.0));
    albedo = mix(albedo, patches.rgb, patch_weight * patches.a) * max(1.0 + mapping.w * detail, 0.1);

    float whorl = surface.y / knots.y + 0.5 * blotch.b;
    vec2 scar = fract(vec2(surface.x / 0.21 + 43.7 * sin(floor(whorl)), whorl)) - 0.5;
    float scar_weight = 1.0 - smoothstep(0.015, 0.045, length(scar * vec2(0.15, knots.y)));
    float ring_weight = 1.0 - smoothstep(0.0, 0.2, abs(scar.y));
    albedo *= 1.0 - knots.x * smoothstep(0.4, 1.6, height) * (0.75 * scar_weight + 0.2 * ring_weight);

    vec2 normal = sine * vec2(view.y, -view.x) - cosine * view.xy;
    vec2 shadow_position = view.xy * view.z - shape.w * sun_direction.xy / sun_direction.z;
    float sunlit = textureLod(shadow_map, shadow_position / shadow_map_period_m + 0.5, 0.0).r;
    float incidence = dot(normal, sun_direction.xy);
    float openness = mix(0.8, 0.35 + 0.6 * cosine, mapping.z) * (1.0 + 0.5 * incidence);
    vec3 irradiance = ambient_irradiance * openness + sun_irradiance * sunlit * max(incidence, 0.0);

    float edge = shape.y * (1.0 + 0.12 * blotch.r + 0.03 * detail.g) - abs(shape.x);
    float alpha = clamp(0.5 + edge / abs(dFdx(shape.x)), 0.0, 1.0);
    alpha *= smoothstep(-0.03, 0.02, height + 0.15 * blotch.g + 1.4 * cosine * shape.y / view.z);
    color = vec4(min(mix(albedo * sqrt(irradiance), fog_color, view.w), 1.0), 1.0) * alpha;
}
#endif
