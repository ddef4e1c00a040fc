/** Settings for the weather and marine feeds. */
export const WEATHER_SETTINGS = {};
