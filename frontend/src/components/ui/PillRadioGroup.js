import { useEffect, useRef, useState } from 'react';
import Pill from './Pill';
import PillRow from './PillRow';

// Leaves the end of the preceding pill in view.
const SCROLL_MARGIN = 64;

/** A PillRow of `options`, then `children`. It scrolls the option with `value` into view. */
export default function PillRadioGroup({ options, value, isRaised, onChange, children }) {
  const rowRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    rowRef.current.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  function saveOffset(optionValue, offset) {
    setOffsetsByValue((current) => ({ ...current, [optionValue]: offset }));
  }

  return (
    <PillRow ref={rowRef} role="radiogroup">
      {options.map((option) => (
        <Pill
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isRaised={isRaised}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => saveOffset(option.value, nativeEvent.layout.x)}
        />
      ))}
      {children}
    </PillRow>
  );
}
