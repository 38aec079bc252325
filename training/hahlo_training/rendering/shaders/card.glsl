VARYING vec3 uv;
VARYING vec4 tint;

#ifdef VERTEX_STAGE
in vec3 in_polar;
in vec3 in_uv;
in vec3 in_tint;

void main() {
    gl_Position = project(in_polar);
    uv = in_uv;
    float fog = get_fog(in_polar.z);
    tint = vec4(in_tint * (1.0 - fog), fog);
}
#else
uniform sampler2DArray sprites;
out vec4 color;

void main() {
    vec4 texel = texture(sprites, uv, -1.0);
    color = vec4(texel.rgb * tint.rgb + fog_color * tint.a * texel.a, texel.a);
}
#endif
