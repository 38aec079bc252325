// Prepended to every program. VARYING is `out` in the vertex stage and `in` in the fragment stage.
uniform float max_elevation_deg;
uniform float visibility_m;
uniform float shadow_map_period_m;
uniform vec3 fog_color;
uniform vec3 sun_direction;
uniform vec3 sun_irradiance;
uniform vec3 ambient_irradiance;
uniform sampler2D shadow_map;
uniform sampler2D noise;

// polar holds azimuth and elevation in degrees, and distance in metres.
vec4 project(vec3 polar) {
    return vec4(polar.x / 180.0 - 1.0, -polar.y / max_elevation_deg, polar.z / 100.0 - 1.0, 1.0);
}

float get_fog(float distance_m) {
    return 1.0 - exp(-distance_m / visibility_m);
}
