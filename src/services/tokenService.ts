export type TokenService = object;
