import 'react-native-get-random-values';
import './src/global.css';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/shell';

registerRootComponent(AppRoot);
