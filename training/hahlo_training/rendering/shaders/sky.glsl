VARYING vec2 uv;

#ifdef VERTEX_STAGE
in vec3 in_polar;
in vec2 in_uv;

void main() {
    gl_Position = project(in_polar);
    uv = in_uv;
}
#else
uniform sampler2D sky;
out vec4 color;

void main() {
    color = vec4(textureLod(sky, uv, 0.0).rgb, 1.0);
}
#endif
