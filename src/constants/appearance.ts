export const BREEDS = ["ginger", "grey", "tuxedo", "calico", "siamese", "black"] as const;
export const CUSHIONS = ["sage", "mustard", "terracotta", "plum"] as const;
export const ROOMS = ["seaside", "library", "greenhouse", "winter"] as const;

export type Breed = (typeof BREEDS)[number];
export type Cushion = (typeof CUSHIONS)[number];
export type RoomName = (typeof ROOMS)[number];

export interface Appearance {
  breed: Breed;
  cushion: Cushion;
  room: RoomName;
}

export const DEFAULT_APPEARANCE: Appearance = { breed: "ginger", cushion: "sage", room: "seaside" };
