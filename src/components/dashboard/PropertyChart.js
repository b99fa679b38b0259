import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import Row from '../common/Row';
import SectionHeader from '../common/SectionHeader';
import TextLink from '../common/TextLink';
import PropertyBar from './PropertyBar';

const INITIAL_BAR_COUNT = 6;
const BAR_COUNT_INCREMENT = 50;

// propertyCounts is sorted by count, largest first.
const PropertyChart = ({ propertyCounts, onOpenProperty }) => {
  const { t } = useTranslation('dashboard');
  const [barCount, setBarCount] = useState(INITIAL_BAR_COUNT);
  const hiddenCount = propertyCounts.length - barCount;

  const renderBar = ({ propertyId, propertyName, count }) => (
    <PropertyBar
      key={propertyId}
      propertyName={propertyName}
      count={count}
      maxCount={propertyCounts[0].count}
      onPress={() => onOpenProperty({ id: propertyId, name: propertyName })}
    />
  );

  return (
    <Card>
      <SectionHeader title={t('chart.title')} />
      <View>
        {propertyCounts.length === 0 && (
          <IconRow icon="check-circle-outline">{t('chart.empty')}</IconRow>
        )}
        {propertyCounts.slice(0, barCount).map(renderBar)}
        <Row isSpread>
          {hiddenCount > 0 && (
            <TextLink
              label={t('chart.showMore', { total: hiddenCount })}
              onPress={() => setBarCount(barCount + BAR_COUNT_INCREMENT)}
            />
          )}
          {barCount > INITIAL_BAR_COUNT && (
            <TextLink
              label={t('chart.showFewer')}
              onPress={() => setBarCount(INITIAL_BAR_COUNT)}
            />
          )}
        </Row>
      </View>
    </Card>
  );
};

export default PropertyChart;
