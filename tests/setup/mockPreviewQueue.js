// A queued preview would finish at any moment of an unrelated test, outside `act`. Tests of
// previews call `jest.unmock` on this module.
jest.mock('@/components/ControllerThumbnail/previewQueue', () => ({
  enqueuePreview: async () => undefined,
}));
