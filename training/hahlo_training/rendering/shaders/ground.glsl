VARYING vec3 position;
VARYING vec2 photograph_uv;
VARYING float fog;

#ifdef VERTEX_STAGE
in vec3 in_polar;
in vec3 in_position;

void main() {
    gl_Position = project(in_polar);
    position = in_position;
    photograph_uv = vec2(in_polar.x / 180.0, min(atan(1.4, in_polar.z) * 1.4, 0.99));
    fog = get_fog(in_polar.z);
}
#else
uniform sampler2D first_tile;
uniform sampler2D second_tile;
uniform sampler2D photograph;
uniform float photograph_weight;
out vec4 color;

void main() {
    vec3 coarse = texture(noise, position.xy / 37.0).rgb;
    vec3 fine = texture(noise, position.xy / 4.3).rgb;
    vec3 albedo = mix(
        texture(first_tile, position.xy / 1.9, -1.5).rgb,
        texture(second_tile, position.yx / 2.3, -1.5).rgb,
        smoothstep(0.46, 0.6, 0.7 * coarse.r + 0.3 * fine.r));
    albedo *= 0.55 + 0.45 * (coarse.g + fine.g);
    albedo = mix(albedo, 0.85 * textureLod(photograph, photograph_uv, 0.0).rgb, photograph_weight);
    float sunlit = textureLod(shadow_map, position.xy / shadow_map_period_m + 0.5, 0.0).g;
    vec3 irradiance = ambient_irradiance + sun_irradiance * sunlit * (0.25 + sun_direction.z);
    color = vec4(mix(albedo * sqrt(irradiance), fog_color, fog), 1.0);
}
#endif
