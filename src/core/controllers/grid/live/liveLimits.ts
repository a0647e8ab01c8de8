export const MAX_LIVE_TRACK_COUNT = 2_000;
export const MAX_LIVE_SCENE_COUNT = 1_000;
