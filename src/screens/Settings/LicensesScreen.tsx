import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import licenses from '@/content/licenses.json';
import { palette } from '@/theme/tokens';

type LicensedPackage = (typeof licenses.packages)[number];

function getLicenseText({ name, license, textIndex }: LicensedPackage): string {
  return (
    licenses.texts[textIndex] ||
    `${name} is published under the ${license} license. Its package includes no license file.`
  );
}

export function LicensesScreen(): ReactElement {
  const [openPackage, setOpenPackage] = useState<LicensedPackage>();
  return (
    <ScreenFrame
      title="Open-source licenses"
      subtitle="Faderloom is built with this software."
      hasBackButton
      isScrollable={false}
      maxContentWidth={720}
    >
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={20}
        windowSize={5}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            hasDivider
            onPress={() => setOpenPackage(item)}
          />
        )}
      />
      {openPackage && (
        <ModalSheet
          isVisible
          title={openPackage.name}
          subtitle={openPackage.license}
          maxWidth={640}
          onClose={() => setOpenPackage(undefined)}
        >
          <AppText selectable color={palette.textSecondary}>
            {getLicenseText(openPackage)}
          </AppText>
        </ModalSheet>
      )}
    </ScreenFrame>
  );
}
