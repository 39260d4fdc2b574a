import * as v from 'valibot';

export const coachIdSchema = v.picklist([
  'moles',
  'concentration',
  'gasVolume',
  'balancing',
  'rates',
  'energy',
]);

/** Everything that a coach needs to open filled in, from a saved working or from a question. */
export const coachSetupSchema = v.object({
  coach: coachIdSchema,
  unknown: v.string(),
  /** Selects the method where a coach has several for one unknown. */
  route: v.optional(v.string()),
  /** `value` is the text of the field as typed; `unit` is empty for a unitless field. */
  inputs: v.array(v.object({ name: v.string(), value: v.string(), unit: v.string() })),
  equationText: v.optional(v.string()),
});

export type CoachId = v.InferOutput<typeof coachIdSchema>;
export type CoachSetup = v.InferOutput<typeof coachSetupSchema>;
