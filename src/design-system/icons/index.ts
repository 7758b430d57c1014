export * from './Icon';
export * from './IconTile';
export * from './Illustration';
export * from './illustrations';
