id: slow-beef-and-potato-stew
title: Slow beef and potato stew
summary: A rest-day pot that covers dinner for half the week.
category: dinner
durationMin: 170
servings: 6
kcal: 604
proteinG: 55
carbG: 61
fatG: 17
ingredients:
  - { name: stewing beef, qty: 1200, unit: g, category: protein }
  - { name: potatoes, qty: 1500, unit: g, category: produce }
  - { name: carrots, qty: 6, category: produce }
  - { name: onions, qty: 2, category: produce }
  - { name: mushrooms, qty: 300, unit: g, category: produce }
  - { name: frozen peas, qty: 200, unit: g, category: other }
  - { name: beef stock, qty: 1000, unit: ml, category: pantry }
  - { name: tomato paste, qty: 3, unit: tbsp, category: pantry }
  - { name: olive oil, qty: 3, unit: tbsp, category: pantry }
  - { name: cider vinegar, qty: 1, unit: tbsp, category: pantry }
  - { name: dried thyme, qty: 2, unit: tsp, category: spices }
  - { name: salt, category: spices }
  - { name: black pepper, category: spices }
steps:
  - Season the beef and brown it well in the oil, in batches, in a heavy pot. Set it aside.
  - Fry the chopped onions and halved mushrooms for 6 minutes, then stir in the tomato paste and thyme.
  - Return the beef with the stock. Cover and simmer gently for 90 minutes.
  - Add the potatoes and carrots in large chunks and cook for 45 minutes more. In a slow cooker, add them with the stock and allow 8 hours on low.
  - Stir in the peas and vinegar, crush a few potatoes to thicken the gravy, and cook for 5 minutes.
