import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { Overlay, OverlayBackground } from '../../src/components/Overlay';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

function ScreenWithOverlays({ overlayTitles }) {
  return (
    <ThemeProvider themeId="midnight">
      <OverlayBackground>
        <Text>Schedule</Text>
        {overlayTitles.map(title => (
          <Overlay key={title}>
            <Text>{title}</Text>
          </Overlay>
        ))}
      </OverlayBackground>
    </ThemeProvider>
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('exposes only the overlay to TalkBack', async () => {
  await render(<ScreenWithOverlays overlayTitles={['Sheet']} />);

  expect(screen.getByText('Sheet')).toBeOnTheScreen();
  expect(screen.queryByText('Schedule')).toBeNull();
});

it('keeps the screen hidden when one of two overlays closes', async () => {
  await render(<ScreenWithOverlays overlayTitles={['Sheet', 'Dialog']} />);

  await screen.rerender(<ScreenWithOverlays overlayTitles={['Sheet']} />);

  expect(screen.queryByText('Schedule')).toBeNull();
});

it('exposes the screen once the last overlay closes', async () => {
  await render(<ScreenWithOverlays overlayTitles={['Sheet']} />);

  await screen.rerender(<ScreenWithOverlays overlayTitles={[]} />);

  expect(screen.getByText('Schedule')).toBeOnTheScreen();
});
