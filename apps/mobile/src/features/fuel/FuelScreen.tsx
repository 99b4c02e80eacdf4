import { Screen } from '../../components/ui/Screen';

export function FuelScreen() {
  return <Screen title="Fuel">{null}</Screen>;
}
