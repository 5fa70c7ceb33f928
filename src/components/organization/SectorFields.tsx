import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup, ListRow } from '@/components/common';
import { catalogKinds } from './catalogs';
import {
  listDefaultDrafts,
  type Sector,
  sectors,
  type SetupValues,
} from './setupValues';

export function SectorFields(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<SetupValues>();
  const selectedSector = useWatch({ control, name: 'sector' });

  function selectSector(sector: Sector): void {
    for (const kind of catalogKinds) {
      const isEdited =
        JSON.stringify(getValues(kind)) !==
        JSON.stringify(listDefaultDrafts(t, selectedSector, kind));
      if (!isEdited) setValue(kind, listDefaultDrafts(t, sector, kind));
    }
    setValue('sector', sector);
  }

  return (
    <ListGroup>
      {sectors.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`organization.sectors.${name}.name`)}
          selection={{ role: 'radio', isSelected: name === selectedSector }}
          onPress={() => selectSector(name)}
        />
      ))}
    </ListGroup>
  );
}
