export type LinkService = object;
