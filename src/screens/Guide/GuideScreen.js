import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { listGuideScenarios } from '../../domain/editor/guideScenarios';
import { useTimeContext } from '../../hooks/useTimeContext';
import { spacing } from '../../theme/tokens';
import { PageDots } from './PageDots';
import { ScenarioCard } from './ScenarioCard';

const SWIPE_THRESHOLD = 10;

/** Leaves vertical drags to the card, which scrolls on a small screen. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

function renderScenario({ item }) {
  return <ScenarioCard scenario={item} />;
}

export function GuideScreen({ navigation }) {
  const { t } = useTranslation();
  const context = useTimeContext();
  const scenarios = useMemo(() => listGuideScenarios(context), [context]);
  const carouselRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(0);

  function showScenario(index) {
    setCurrentIndex(index);
    carouselRef.current.scrollTo({ index, animated: true });
  }

  const action =
    currentIndex === scenarios.length - 1
      ? { actionLabel: t('common.done'), onAction: () => navigation.goBack() }
      : {
          actionLabel: t('guide.next'),
          onAction: () => showScenario(currentIndex + 1),
        };

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader leading="close" title={t('guide.title')} {...action} />
      }
      contentStyle={styles.content}
    >
      <Carousel
        ref={carouselRef}
        testID="guide-carousel"
        loop={false}
        data={scenarios}
        keyExtractor={scenario => scenario.id}
        renderItem={renderScenario}
        style={styles.carousel}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setCurrentIndex}
      />
      <PageDots
        labels={scenarios.map(({ id }) => t(`guide.${id}.heading`))}
        currentIndex={currentIndex}
        onSelect={showScenario}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xs },
  carousel: { flex: 1, maxHeight: 610 },
});
