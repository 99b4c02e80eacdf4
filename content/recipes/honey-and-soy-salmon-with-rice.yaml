id: honey-and-soy-salmon-with-rice
title: Honey and soy salmon with rice
summary: Sticky salmon and charred broccoli from one tray.
category: dinner
durationMin: 25
servings: 2
kcal: 713
proteinG: 42
carbG: 81
fatG: 25
ingredients:
  - { name: salmon fillets, qty: 300, unit: g, category: protein }
  - { name: long-grain rice, qty: 150, unit: g, category: grains }
  - { name: broccoli, qty: 300, unit: g, category: produce }
  - { name: soy sauce, qty: 2, unit: tbsp, category: pantry }
  - { name: honey, qty: 1, unit: tbsp, category: pantry }
  - { name: fresh ginger, qty: 10, unit: g, category: produce }
  - { name: garlic cloves, qty: 1, category: produce }
  - { name: sesame oil, qty: 0.5, unit: tbsp, category: pantry }
steps:
  - Heat the oven to 220 °C (425 °F) and put the rice on to boil.
  - Toss the broccoli florets with the oil on a lined tray and roast for 5 minutes.
  - Mix the soy sauce and honey with the grated ginger and garlic. Add the salmon to the tray and spoon half the sauce over it.
  - Roast for 10 to 12 minutes, until the salmon flakes. Serve on the rice with the rest of the sauce.
