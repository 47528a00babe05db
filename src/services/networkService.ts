export type NetworkService = object;
