/** Must match the app's registration with the game, and a scheme in `app.config.ts`. */
export const SIGN_IN_CALLBACK = 'eveauth-muster://callback';
