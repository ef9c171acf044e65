import ExternalLink from 'lucide-react-native/icons/external-link';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../shared/useOpenUrl';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { LIST_ROW_STYLE } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const SOURCE_URLS = {
  openMeteo: 'https://open-meteo.com/en/license',
  geoNames: 'https://www.geonames.org/about.html',
  usgs: 'https://earthquake.usgs.gov/ws/designmaps/',
  barlow: 'https://github.com/jpt/barlow',
  lucide: 'https://lucide.dev/license',
};

export function SourceRow({ source }: { source: keyof typeof SOURCE_URLS }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const name = t(`credits.sources.${source}.name`);
  const detail = t(`credits.sources.${source}.detail`);
  const license = t(`credits.sources.${source}.license`);

  return (
    <Touchable
      role="link"
      label={t('credits.link', { name, license, detail })}
      onPress={() => openUrl(SOURCE_URLS[source])}
      style={LIST_ROW_STYLE}
    >
      <Column flex={1} gap={4} align="flex-start">
        <Text variant="title">{name}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
        <Badge icon={Scale} label={license} />
      </Column>
      <Icon glyph={ExternalLink} color="textMuted" size={20} />
    </Touchable>
  );
}
