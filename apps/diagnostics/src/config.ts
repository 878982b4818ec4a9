import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://user:password@localhost:5432/diagnostics')
    .trim()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().trim().min(1).default('127.0.0.1'),
  PORT: z
    .string()
    .trim()
    .regex(/^\d+$/, 'must be a whole number')
    .transform(Number)
    .pipe(z.number().max(65_535))
    .default(8790),
  TRUSTED_PROXIES: z.string().trim().min(1).optional(),
});

/** Throws an error that names each invalid variable. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const causes = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(causes.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
