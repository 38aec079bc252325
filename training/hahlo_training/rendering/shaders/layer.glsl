// A depth layer of a panorama, seen through a pinhole camera near its centre.
VARYING vec2 uv;

#ifdef VERTEX_STAGE
uniform vec3 camera_position;
uniform mat3 camera_matrix;  // From east, north and up to clip x, clip y and depth.
in vec3 in_polar;

void main() {
    vec2 angles = radians(in_polar.xy);
    vec3 position = in_polar.z * vec3(sin(angles.x), cos(angles.x), tan(angles.y));
    vec3 view = camera_matrix * (position - camera_position);
    gl_Position = vec4(view.xy, 0.0, view.z);
    uv = 0.5 + 0.5 * project(in_polar).xy;
}
#else
uniform sampler2D layer;
out vec4 color;

void main() {
    color = texture(layer, uv);
}
#endif
