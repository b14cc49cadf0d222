import { Platform } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ListCard } from '../../components/ListCard';
import { LinkRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { RELATED_APPS, type RelatedApp } from '../../constants/relatedApps';
import { useActions } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';

export function RelatedAppsSection() {
  const { openStorePage } = useActions();
  return (
    <Section title="Related apps">
      <ListCard>
        {RELATED_APPS.map(({ title, description, storeUrls, iconAsset }) => {
          const storeUrl = Platform.OS === 'ios' ? storeUrls.ios : storeUrls.android;
          return (
            storeUrl && (
              <LinkRow
                key={title}
                role="link"
                icon={<AppIcon {...iconAsset} />}
                title={title}
                subtitle={description}
                onPress={() => openStorePage(storeUrl)}
              />
            )
          );
        })}
      </ListCard>
    </Section>
  );
}

function AppIcon({ path, color }: RelatedApp['iconAsset']) {
  const { colors } = useAppTheme();
  return (
    <Svg width={36} height={36} viewBox="-8 -8 40 40">
      <Rect x={-8} y={-8} width={40} height={40} rx={12} fill={color} />
      <Path
        d={path}
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
