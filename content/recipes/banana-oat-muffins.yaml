id: banana-oat-muffins
title: Banana oat muffins
summary: One muffin is a serving. They freeze well and thaw in a kit bag.
category: snack
isVegetarian: true
durationMin: 30
servings: 12
kcal: 220
proteinG: 7
carbG: 33
fatG: 7
ingredients:
  - { name: rolled oats, qty: 300, unit: g, category: grains }
  - { name: bananas, qty: 3, category: produce }
  - { name: eggs, qty: 2, category: protein }
  - { name: low-fat Greek yogurt, qty: 250, unit: g, category: dairy }
  - { name: honey, qty: 4, unit: tbsp, category: pantry }
  - { name: dark chocolate, qty: 60, unit: g, category: pantry }
  - { name: vegetable oil, qty: 2, unit: tbsp, category: pantry }
  - { name: baking powder, qty: 3, unit: tsp, category: pantry }
  - { name: cinnamon, qty: 1, unit: tsp, category: spices }
  - { name: salt, category: spices }
steps:
  - Heat the oven to 180 °C (350 °F) and line a muffin tin.
  - Blend the oats to a coarse flour, and mix in the baking powder, cinnamon and a pinch of salt.
  - Mash the bananas with the eggs, yogurt, honey and oil. Fold in the oats and chopped chocolate.
  - Fill the cases and bake for 20 minutes, until a skewer comes out clean.
