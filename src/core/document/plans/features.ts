import { z } from 'zod';

/** In ascending order: each plan includes the ones before it. */
export const planSchema = z.enum(['essential', 'daw', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export const PLAN_NAMES: Record<Plan, string> = { essential: 'Essential', daw: 'DAW', pro: 'PRO' };

export const CONTROLLER_LIMITS: Record<Plan, number> = { essential: 4, daw: 10, pro: Infinity };

/** The one table of features: every lock, gate and comparison reads it. */
export const FEATURES = {
  advancedTemplates: { plan: 'daw', title: 'All DAW templates' },
  extendedButtonMaps: { plan: 'daw', title: 'Extended button maps' },
  sixteenStrips: { plan: 'daw', title: '16 strips' },
  findTrack: { plan: 'daw', title: 'Find track' },
  retroTheme: { plan: 'pro', title: 'Retro theme' },
  controlStyles: { plan: 'pro', title: 'More control styles' },
  multiplePages: { plan: 'pro', title: 'Multiple pages' },
  pageRules: { plan: 'pro', title: 'Pages that follow the track' },
  presets: { plan: 'pro', title: 'Presets' },
  setLists: { plan: 'pro', title: 'Set lists' },
  osc: { plan: 'pro', title: 'OSC' },
  advancedMidi: { plan: 'pro', title: 'RPN, NRPN and SysEx' },
  synthEditing: { plan: 'pro', title: 'Build by turning, Compare and Randomize' },
  multiStep: { plan: 'pro', title: 'Multi-step controls' },
  backgrounds: { plan: 'pro', title: 'Background textures and images' },
  notes: { plan: 'pro', title: 'Notes and help text' },
  vuMeters: { plan: 'pro', title: 'VU meters' },
  customDawButtons: { plan: 'pro', title: 'Custom DAW buttons' },
  networkAutoJoin: { plan: 'pro', title: 'Network auto-join' },
  multipleDestinations: { plan: 'pro', title: 'Several MIDI or OSC devices' },
  thru: { plan: 'pro', title: 'Thru, splits and layers' },
  remoteMappings: { plan: 'pro', title: 'Pedals and remote keys' },
  soundcheck: { plan: 'pro', title: 'Soundcheck' },
  movement: { plan: 'pro', title: 'LFOs and morphing' },
  mpe: { plan: 'pro', title: 'MPE keyboards' },
  liveSession: { plan: 'pro', title: 'Live session with clip names' },
  cloudSave: { plan: 'pro', title: 'Save to cloud' },
} as const satisfies Record<string, { plan: Plan; title: string }>;

export type Feature = keyof typeof FEATURES;

export const featureSchema = z.enum(Object.keys(FEATURES) as Feature[]);

export function includesPlan(plan: Plan, requiredPlan: Plan): boolean {
  return planSchema.options.indexOf(plan) >= planSchema.options.indexOf(requiredPlan);
}

export function hasFeature(plan: Plan, feature: Feature): boolean {
  return includesPlan(plan, FEATURES[feature].plan);
}

/** In descending order of plan, so the plan of the first one unlocks them all. */
export function listLockedFeatures(plan: Plan, features: readonly Feature[]): Feature[] {
  const getPlanIndex = (feature: Feature): number =>
    planSchema.options.indexOf(FEATURES[feature].plan);
  return features
    .filter((feature) => !hasFeature(plan, feature))
    .sort((first, second) => getPlanIndex(second) - getPlanIndex(first));
}

export function canAddController(plan: Plan, controllerCount: number): boolean {
  return controllerCount < CONTROLLER_LIMITS[plan];
}
