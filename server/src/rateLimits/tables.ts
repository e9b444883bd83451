export interface RateLimitTables {
  rateLimitAttempts: { keyHash: Buffer; expiresAt: Date };
}
