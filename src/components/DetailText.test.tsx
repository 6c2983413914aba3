import { render, screen } from '@testing-library/react-native';

import { DetailText, joinDetails } from './DetailText';

test('joinDetails leaves out empty details', () => {
  expect(joinDetails(['1 h', null, false, '', '$180'])).toBe('1 h · $180');
});

test('screen readers get each detail without the separator', () => {
  render(<DetailText>1 h · $180</DetailText>);

  const texts = screen.getAllByText(/./).map(text => text.props.children);

  expect(texts).toEqual(['1 h', '$180']);
});
