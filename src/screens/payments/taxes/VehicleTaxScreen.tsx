import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePlate, VEHICLE_TYPES } from '../../../../domain/taxes/plate';
import {
  totalDueCents,
  VEHICLE_NAMES,
  vehicleSchema,
  type Vehicle,
} from '../../../../domain/taxes/vehicleTax';
import { useLanguage } from '../../../i18n/useLanguage';
import CarArt from '../../../images/CarArt';
import type { ScreenProps } from '../../../navigation/routes';
import { useLookUpVehicleTaxQuery } from '../../../store/api/taxes';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceGrid from '../../components/ChoiceGrid';
import { LETTERS_AND_DIGITS } from '../../components/codeKeyboards';
import EmptyState from '../../components/EmptyState';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import SkeletonRows from '../../components/SkeletonRows';
import PaymentFormScreen from '../checkout/PaymentFormScreen';
import { usePaymentForm } from '../checkout/usePaymentForm';
import { usePaymentLimits } from '../checkout/usePaymentLimits';
import VehicleTaxCard from './VehicleTaxCard';
import VehicleTaxRefusal from './VehicleTaxRefusal';

const kind = 'vehicleTax';

const VehicleTaxScreen = ({ route }: ScreenProps<'VehicleTax'>) => {
  const { prefill } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const [asked, setAsked] = useState(prefill?.payload as Vehicle | undefined);
  const lookup = useLookUpVehicleTaxQuery(asked ? { body: asked } : skipToken);
  const due = asked && !lookup.error ? lookup.currentData : undefined;
  const amountCents = due ? totalDueCents(due) : 0;

  const payment = usePaymentForm<Vehicle>({
    name: kind,
    prefill,
    schema: vehicleSchema,
    blank: { vehicleType: 'car', plate: '' },
    toRequest({ vehicleType, plate }) {
      if (due) return { kind, amountCents, payload: { vehicleType, plate } };
      if (asked) lookup.refetch();
      else setAsked({ vehicleType, plate });
      return undefined;
    },
  });
  const { form, account } = payment;
  const { vehicleType, plate } = form.watch();
  const limits = usePaymentLimits({ kind, account, amountCents });

  function drawStatus() {
    if (!asked)
      return (
        <EmptyState
          illustration={CarArt}
          title={t('taxes.vehicle.introTitle')}
          message={t('taxes.vehicle.intro')}
        />
      );
    return lookup.error && !lookup.isFetching ? (
      <VehicleTaxRefusal error={lookup.error} />
    ) : (
      <SkeletonRows count={3} />
    );
  }

  return (
    <PaymentFormScreen
      title={t('taxes.vehicle.title')}
      payment={payment}
      label={t(due ? 'taxes.vehicle.confirm' : 'taxes.vehicle.lookUp')}
      disabled={lookup.isFetching || !!limits.error}
      footer={limits.error && <Notice tone="error" message={limits.error} />}
    >
      {asked && due ? (
        <>
          <VehicleTaxCard plate={asked.plate} due={due} />
          <Button
            variant="text"
            label={t('taxes.vehicle.change')}
            onPress={() => setAsked(undefined)}
          />
        </>
      ) : (
        <>
          <Card>
            <ChoiceGrid
              label={t('taxes.vehicle.type')}
              columns={2}
              options={VEHICLE_TYPES.map(value => ({
                value,
                label: VEHICLE_NAMES[value][language],
              }))}
              value={vehicleType}
              onChange={type => {
                setAsked(undefined);
                form.setValue('vehicleType', type);
                if (plate) form.trigger('plate');
              }}
            />
            <FormField
              control={form.control}
              name="plate"
              label={t('taxes.vehicle.plate')}
              large
              valid={parsePlate(vehicleType, plate).ok && !asked}
              returnKeyType="search"
              onChangeText={() => setAsked(undefined)}
              onSubmitEditing={payment.submit}
              {...LETTERS_AND_DIGITS}
            />
          </Card>
          {drawStatus()}
        </>
      )}
    </PaymentFormScreen>
  );
};

export default VehicleTaxScreen;
