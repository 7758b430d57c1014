/** Values for the `boxShadow` style property. */
export type Shadows = Record<'card' | 'header' | 'floating' | 'hero', string>;

export const lightShadows: Shadows = {
  card: '0px 2px 4px rgba(15, 23, 42, 0.04)',
  header: '0px 4px 10px rgba(15, 23, 42, 0.06)',
  floating: '0px 6px 16px rgba(15, 23, 42, 0.1)',
  hero: '0px 10px 20px rgba(30, 58, 138, 0.2)',
};

export const darkShadows: Shadows = {
  card: '0px 2px 4px rgba(0, 0, 0, 0.2)',
  header: '0px 4px 10px rgba(0, 0, 0, 0.3)',
  floating: '0px 6px 16px rgba(0, 0, 0, 0.4)',
  hero: '0px 10px 20px rgba(30, 58, 138, 0.22)',
};
