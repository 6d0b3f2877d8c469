/** From .env. Only a release must have it. */
export const PRIVACY_POLICY_URL = process.env.PRIVACY_POLICY_URL;
