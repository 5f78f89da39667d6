import { z } from 'zod';

const fieldsSchema = z.record(z.string(), z.unknown());
const idSchema = z.union(
  [z.string(), z.number()],
  'expected a string or a number'
);

const eventCaseSchema = z.object({
  id: idSchema,
  // Not validated here: the detector decides what a malformed event is.
  events: z.array(z.unknown()),
  expect: z
    .object({
      payments: z.array(fieldsSchema).optional(),
      announced: z.union([z.number(), z.array(z.string())]).optional(),
      review: z.array(z.string()).optional(),
    })
    .optional(),
});

const codeCaseSchema = z.object({
  id: idSchema,
  code: z.string(),
  expect: fieldsSchema.nullable().optional(),
});

export type EventCase = z.infer<typeof eventCaseSchema>;
export type CodeCase = z.infer<typeof codeCaseSchema>;
export type ReplayCase = EventCase | CodeCase;

export interface CaseFile {
  cases: ReplayCase[];
  /** One message for each line that is not a case. */
  errors: string[];
}

function parseCase(line: string): ReplayCase {
  const fields = fieldsSchema.parse(JSON.parse(line));
  return 'code' in fields
    ? codeCaseSchema.parse(fields)
    : eventCaseSchema.parse(fields);
}

function describeError(error: unknown): string {
  return error instanceof z.ZodError
    ? error.issues
        .map(({ path, message }) => `${path.join('.') || 'case'}: ${message}`)
        .join('; ')
    : String(error);
}

export function parseCaseFile(contents: string): CaseFile {
  const caseFile: CaseFile = { cases: [], errors: [] };
  contents.split(/\r\n?|\n/).forEach((rawLine, index) => {
    // `trim` also removes a byte order mark.
    const line = rawLine.trim();
    try {
      if (line !== '') {
        caseFile.cases.push(parseCase(line));
      }
    } catch (error) {
      caseFile.errors.push(`line ${index + 1}: ${describeError(error)}`);
    }
  });
  return caseFile;
}
