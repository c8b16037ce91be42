import type { Schemas } from '@/api';

function buildEntry(id: string, nameAr: string, nameEn: string, aliases: string[] = []) {
  return { id, nameAr, nameEn, aliases };
}

export const catalogFixture: Schemas['Catalog'] = {
  governorates: [
    {
      ...buildEntry('hawalli', 'حولي', 'Hawalli'),
      areas: [
        buildEntry('salmiya', 'السالمية', 'Salmiya'),
        buildEntry('jabriya', 'الجابرية', 'Jabriya'),
        buildEntry('hawalli', 'حولي', 'Hawalli'),
        buildEntry('salwa', 'سلوى', 'Salwa'),
        buildEntry('bayan', 'بيان', 'Bayan'),
        buildEntry('mishref', 'مشرف', 'Mishref'),
      ],
    },
    {
      ...buildEntry('ahmadi', 'الأحمدي', 'Ahmadi'),
      areas: [buildEntry('mahboula', 'المهبولة', 'Mahboula')],
    },
  ],
  makes: [
    {
      ...buildEntry('toyota', 'تويوتا', 'Toyota'),
      models: [
        buildEntry('toyota-land-cruiser', 'لاندكروزر', 'Land Cruiser', ['جكسار']),
        buildEntry('toyota-camry', 'كامري', 'Camry'),
      ],
    },
    {
      ...buildEntry('nissan', 'نيسان', 'Nissan'),
      models: [buildEntry('nissan-patrol', 'باترول', 'Patrol')],
    },
  ],
};

export const userFixture: Schemas['User'] = {
  id: '1',
  phone: '+96555123456',
  displayName: 'نورة',
  kind: 'private',
  alertsEnabled: true,
  quietHoursStart: null,
  quietHoursEnd: null,
};
