/** The API's limit for the name of a point, a group or a buyer. */
export const MAX_NAME_LENGTH = 60;
export const MAX_MARKER_NOTE_LENGTH = 200;

export const AREA_RULE = { min: 0.01, max: 1000, unit: 'ha', isOptional: true };
