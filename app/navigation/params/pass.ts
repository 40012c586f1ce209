export type PassParams = { Paywall: undefined };
