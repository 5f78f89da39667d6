const ESCAPE_RUN = /(?:%[0-7][0-9a-f])+|(?:%[89a-f][0-9a-f])+/gi;

/** Decodes a query component. A stray `%` and invalid UTF-8 stay as written. */
function decodeComponent(component: string): string {
  return component.replace(/\+/g, ' ').replace(ESCAPE_RUN, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

export interface QueryParameter {
  /** Decoded and lowercased. */
  key: string;
  /** Decoded and trimmed. */
  value: string;
  /** The `key=value` pair as written. */
  source: string;
}

/** Splits `query` losslessly: joining each `source` with `&` restores it. */
export function splitQuery(query: string): QueryParameter[] {
  return query.split('&').map((source) => {
    const [key = '', ...valueParts] = source.split('=');
    return {
      key: decodeComponent(key).trim().toLowerCase(),
      value: decodeComponent(valueParts.join('=')).trim(),
      source,
    };
  });
}

/** Returns the distinct values of `key`. NPCI lets an absent value be empty or `null`. */
export function listValues(
  parameters: readonly QueryParameter[],
  key: string
): string[] {
  const values = parameters
    .filter((parameter) => parameter.key === key)
    .map(({ value }) => value)
    .filter((value) => value !== '' && value.toLowerCase() !== 'null');
  return [...new Set(values)];
}
