import { SAMPLE_VEHICLES } from '../../dev/simulator/sampleVehicles';
import { SECTION_NAMES, TICK_NAMES } from '../../domain/taxes/f24Row';
import { fillRow, openTile } from '../support/payments';
import { tour } from './tour';

tour('F24', async tools => {
  const { phone, bank, t, language, shot } = tools;
  const addRow = section =>
    phone.tap(
      t('taxes.f24.addRow', { section: SECTION_NAMES[section][language] }),
    );
  await phone.signIn(await bank.newCustomer({ balanceCents: 400_000 }));
  await openTile(tools, 'f24');
  await shot('f24-empty');

  await addRow('EL');
  await phone.tap(t('taxes.row.findCode'));
  await shot('f24-codes');
  await phone.tap('3918');
  await phone.tap(TICK_NAMES.advance[language]);
  await fillRow(tools, {
    municipality: 'G224',
    year: '2026',
    properties: '1',
    debit: '412',
  });
  await shot('f24-imu-row');
  await phone.tap(t('taxes.row.save'));

  await addRow('INPS');
  await fillRow(tools, {
    office: '5400',
    contribution: 'AF',
    registration: '12345678261100042',
    firstMonth: '2026',
    debit: '1115,16',
  });
  await shot('f24-inps-row');
  await fillRow(tools, { firstMonth: '1/2026', lastMonth: '122026' });
  await phone.tap(t('taxes.row.save'));

  await addRow('RG');
  await phone.tap(t('taxes.row.region'));
  await phone.tap('Lazio');
  await fillRow(tools, {
    code: '3801',
    instalment: '0101',
    year: '2026',
    debit: '96',
  });
  await phone.tap(t('taxes.row.save'));
  await shot('f24');
  await phone.tap('3801');
  await phone.tap(t('taxes.row.remove.action'));
  await shot('f24-remove-row');
  await phone.tap(t('taxes.row.remove.confirm'));
  await phone.tap(t('common.continue'));
  await phone.enterCode();
  await shot('f24-review');
});

tour('vehicle tax', async tools => {
  const { phone, bank, t, shot } = tools;
  await phone.signIn(await bank.newCustomer());
  await openTile(tools, 'vehicleTax');
  await shot('vehicle');
  for (const sample of ['unknown', 'paid', 'late']) {
    await phone.fill({
      [t('taxes.vehicle.plate')]: SAMPLE_VEHICLES[sample].plate,
    });
    await phone.tap(t('taxes.vehicle.lookUp'));
    await shot(`vehicle-${sample}`);
  }
});
