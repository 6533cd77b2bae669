// A browser makes the transitions itself, at a fraction of the cost.
export { View as Moving } from 'react-native';
