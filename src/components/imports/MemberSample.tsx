import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconName, MetaRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportMember } from '@/services/api/schema';

export function MemberSample({ member }: { member: ImportMember }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { employeeNumber, hireDate } = member;

  const lines: [IconName, (string | undefined)[]][] = [
    ['mail', [member.email, member.phone]],
    [
      'user',
      [
        t(`common.roles.${member.role}`),
        employeeNumber &&
          t('imports.samples.employeeNumber', { employeeNumber }),
        hireDate &&
          t('imports.samples.hired', {
            date: formatter.formatDate(hireDate, 'withYear'),
          }),
      ],
    ],
    ['map-pin', [member.unitNames.join(', '), member.positionNames.join(', ')]],
    [
      'sun',
      member.balances.map(
        ({ ptoTypeName, unit, amount }) =>
          `${ptoTypeName} ${t(`timeOff.amount.${unit}`, { count: amount, amount: formatter.formatNumber(amount) })}`,
      ),
    ],
  ];

  return lines.map(
    ([icon, parts]) =>
      parts.some(Boolean) && (
        <MetaRow
          key={icon}
          icon={icon}
          text={parts.filter(Boolean).join(' · ')}
        />
      ),
  );
}
