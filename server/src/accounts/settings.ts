/** Settings for the sign-in providers. */
export const ACCOUNT_SETTINGS = {};
