import type { ReactElement } from 'react';

const MAX_LENGTH_AT_FULL_SIZE = 28;

export function RaceTitle({ name }: { name: string }): ReactElement {
  return (
    <h1 className="race-title display" data-long={name.length > MAX_LENGTH_AT_FULL_SIZE}>
      {name}
    </h1>
  );
}
