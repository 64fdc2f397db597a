// Composes a statement from parts, keeping each part's parameters in order.
import type { SqlParameter } from './database';

/** Spread it into a method of `SqlSession`. */
export type SqlFragment = readonly [statement: string, ...parameters: SqlParameter[]];

export function bindValue(value: SqlParameter): SqlFragment {
  return ['?', value];
}

export function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return [
    fragments.map(([statement]) => statement).join(separator),
    ...fragments.flatMap(([, ...parameters]) => parameters),
  ];
}

/** A template tag. Numbers become literals: a driver may bind one as REAL, and FTS5 cannot seek to a REAL. */
export function composeSql(texts: TemplateStringsArray, ...values: (SqlFragment | number)[]): SqlFragment {
  return joinFragments(
    texts.flatMap((text, index): SqlFragment[] => {
      const value = values[index] ?? [''];
      return [[text], typeof value === 'number' ? [String(value)] : value];
    }),
    '',
  );
}
