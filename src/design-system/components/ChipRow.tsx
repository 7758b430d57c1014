import type { ReactNode } from 'react';

import { Chip, type ChipContent } from './Chip';
import { HorizontalScroll } from './HorizontalScroll';
import { Row } from './Stack';

export interface ChipOption<Value> extends ChipContent {
  value: Value;
}

interface ChipRowProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** Wraps onto further lines instead of scrolling. Use it inside a card or a sheet. */
  wrap?: boolean;
}

/** A single choice among chips. */
export function ChipRow<const Value>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: ChipRowProps<Value>): ReactNode {
  const chips = options.map(({ value: optionValue, ...content }) => (
    <Chip
      key={String(optionValue)}
      {...content}
      selected={optionValue === value}
      onPress={() => onChange(optionValue)}
    />
  ));

  return wrap ? (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {chips}
    </Row>
  ) : (
    <HorizontalScroll role="radiogroup" aria-label={label}>
      {chips}
    </HorizontalScroll>
  );
}
