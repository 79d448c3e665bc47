export type UsageSource = object;
