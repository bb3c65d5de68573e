import { z } from 'zod';

/** The control server listens here, on the loopback interface only. */
export const CONTROL_PORT = 4001;

export const simulatorSettingsSchema = z.object({
  isNetworkCut: z.boolean(),
  isGpsDegraded: z.boolean(),
  isPassengerEnabled: z.boolean(),
});
export type SimulatorSettings = z.infer<typeof simulatorSettingsSchema>;

export interface ControlState {
  settings: SimulatorSettings;
  /** Newest first. */
  smsMessages: { phone: string; text: string }[];
}
