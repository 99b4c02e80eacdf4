import { formatAmount } from '@muster/core/fuel/amount-format';
import { MAX_COOKED_SERVINGS, scaleIngredients, type Recipe } from '@muster/core/fuel/recipe';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { IngredientText } from '../IngredientText';
import { ServingsStepper } from '../ServingsStepper';

interface IngredientsCardProps {
  recipe: Recipe;
  servings: number;
  onServingsChange: (servings: number) => void;
}

export function IngredientsCard({ recipe, servings, onServingsChange }: IngredientsCardProps) {
  const units = useAppSelector(selectUnits);
  return (
    <Card testID="ingredients" label="Ingredients">
      <ServingsStepper
        label="Servings"
        value={servings}
        max={MAX_COOKED_SERVINGS}
        onChange={onServingsChange}
      />
      <Divider />
      {scaleIngredients(recipe, servings).map((ingredient, index) => (
        <Row key={index} accessible>
          <IngredientText name={ingredient.name} amount={formatAmount(ingredient, units)} />
        </Row>
      ))}
    </Card>
  );
}
