export interface RetentionTables {
  purgeSchedule: { dueAt: Date };
  stepBaselines: { deviceId: string; ts: Date; value: number };
}
