import type { Subject } from '../../sample/images';

/** Fluent Emoji icon names. */
export type Scene = [center: string, left: string, right: string];

export const SCENES: Record<Subject, Scene[]> = {
  'arabic-coffee': [
    ['teapot', 'chestnut', 'teacup-without-handle'],
    ['hot-beverage', 'palm-tree', 'moon-cake'],
  ],
  bakery: [
    ['croissant', 'baguette-bread', 'hot-beverage'],
    ['bread', 'butter', 'honey-pot'],
    ['bagel', 'cheese-wedge', 'glass-of-milk'],
    ['flatbread', 'olive', 'teapot'],
  ],
  breakfast: [
    ['pancakes', 'strawberry', 'hot-beverage'],
    ['cooking', 'flatbread', 'teapot'],
    ['waffle', 'honey-pot', 'glass-of-milk'],
    ['sandwich', 'avocado', 'tangerine'],
  ],
  burger: [
    ['hamburger', 'french-fries', 'cup-with-straw'],
    ['french-fries', 'hamburger', 'hot-pepper'],
    ['hamburger', 'cheese-wedge', 'tomato'],
  ],
  chocolate: [
    ['chocolate-bar', 'strawberry', 'wrapped-gift'],
    ['cookie', 'glass-of-milk', 'chocolate-bar'],
  ],
  coffee: [
    ['hot-beverage', 'croissant', 'potted-plant'],
    ['croissant', 'hot-beverage', 'tulip'],
    ['hot-beverage', 'books', 'cookie'],
    ['cupcake', 'hot-beverage', 'potted-plant'],
  ],
  dates: [
    ['palm-tree', 'chestnut', 'teapot'],
    ['honey-pot', 'chestnut', 'moon-cake'],
  ],
  dessert: [
    ['shortcake', 'doughnut', 'teapot'],
    ['doughnut', 'cupcake', 'hot-beverage'],
    ['birthday-cake', 'wrapped-gift', 'cherries'],
    ['custard', 'strawberry', 'teacup-without-handle'],
  ],
  'fine-dining': [
    ['fork-and-knife-with-plate', 'rose', 'candle'],
    ['oyster', 'lemon', 'candle'],
    ['cut-of-meat', 'herb', 'bellhop-bell'],
  ],
  'fried-chicken': [
    ['poultry-leg', 'french-fries', 'cup-with-straw'],
    ['poultry-leg', 'hot-pepper', 'honey-pot'],
  ],
  grill: [
    ['meat-on-bone', 'flatbread', 'tomato'],
    ['cut-of-meat', 'garlic', 'hot-pepper'],
    ['oden', 'green-salad', 'flatbread'],
  ],
  'ice-cream': [
    ['ice-cream', 'strawberry', 'cookie'],
    ['soft-ice-cream', 'cherries', 'shaved-ice'],
  ],
  'iced-coffee': [
    ['bubble-tea', 'ice', 'cookie'],
    ['cup-with-straw', 'doughnut', 'hot-beverage'],
  ],
  indian: [
    ['curry-rice', 'flatbread', 'hot-pepper'],
    ['pot-of-food', 'cooked-rice', 'mango'],
  ],
  interior: [
    ['couch-and-lamp', 'potted-plant', 'hot-beverage'],
    ['potted-plant', 'books', 'teapot'],
    ['candle', 'bouquet', 'fork-and-knife-with-plate'],
  ],
  juice: [
    ['tropical-drink', 'mango', 'watermelon'],
    ['pineapple', 'strawberry', 'cup-with-straw'],
  ],
  kunafa: [
    ['pie', 'honey-pot', 'teapot'],
    ['moon-cake', 'chestnut', 'hot-beverage'],
  ],
  mall: [
    ['shopping-bags', 'wrapped-gift', 'hot-beverage'],
    ['department-store', 'palm-tree', 'shopping-bags'],
    ['handbag', 'soft-ice-cream', 'popcorn'],
  ],
  matcha: [
    ['teacup-without-handle', 'dango', 'herb'],
    ['mate', 'strawberry', 'cookie'],
    ['dango', 'teacup-without-handle', 'potted-plant'],
  ],
  mezze: [
    ['falafel', 'flatbread', 'olive'],
    ['green-salad', 'falafel', 'lemon'],
    ['stuffed-flatbread', 'olive', 'teapot'],
  ],
  noodles: [
    ['steaming-bowl', 'dumpling', 'teacup-without-handle'],
    ['dumpling', 'takeout-box', 'hot-pepper'],
  ],
  pasta: [
    ['spaghetti', 'tomato', 'candle'],
    ['spaghetti', 'cheese-wedge', 'herb'],
  ],
  pizza: [
    ['pizza', 'spaghetti', 'candle'],
    ['pizza', 'tomato', 'olive'],
  ],
  rice: [
    ['shallow-pan-of-food', 'flatbread', 'teapot'],
    ['curry-rice', 'lemon', 'green-salad'],
    ['pot-of-food', 'cooked-rice', 'tomato'],
  ],
  salad: [
    ['green-salad', 'avocado', 'lemon'],
    ['avocado', 'tomato', 'green-salad'],
  ],
  seafood: [
    ['lobster', 'lemon', 'oyster'],
    ['fish', 'cooked-rice', 'lemon'],
    ['shrimp', 'herb', 'sailboat'],
    ['crab', 'lemon', 'fried-shrimp'],
  ],
  shawarma: [
    ['burrito', 'french-fries', 'garlic'],
    ['stuffed-flatbread', 'hot-pepper', 'cup-with-straw'],
  ],
  sushi: [
    ['sushi', 'bento-box', 'teacup-without-handle'],
    ['bento-box', 'rice-ball', 'fried-shrimp'],
    ['rice-ball', 'sushi', 'steaming-bowl'],
  ],
  tea: [
    ['teapot', 'cookie', 'teacup-without-handle'],
    ['teacup-without-handle', 'teapot', 'flatbread'],
  ],
};
