import { render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Dimensions, StyleSheet } from 'react-native';
import SegmentedControl from '../../src/components/ui/SegmentedControl';

test.each([
  { optionCount: 4, width: 320, fontScale: 1.3, expectedBasis: '40%' },
  { optionCount: 4, width: 320, fontScale: 1, expectedBasis: undefined },
  { optionCount: 4, width: 430, fontScale: 1.3, expectedBasis: undefined },
  { optionCount: 3, width: 320, fontScale: 1.3, expectedBasis: undefined },
])(
  'sets flexBasis to $expectedBasis for $optionCount options at width $width and font scale $fontScale',
  ({ optionCount, width, fontScale, expectedBasis }) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 568, scale: 2, fontScale });
    const options = range(optionCount).map((value) => ({ value, label: `Option ${value}` }));

    render(<SegmentedControl options={options} />);

    const { style } = screen.getByRole('radio', { name: 'Option 0' }).props;
    expect(StyleSheet.flatten(style).flexBasis).toBe(expectedBasis);
  },
);
