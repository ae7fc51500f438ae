import { bharatTaxi } from './bharatTaxi';
import { inDrive } from './inDrive';
import { meru } from './meru';
import { nammaYatri } from './nammaYatri';
import { ola } from './ola';
import { quickRide } from './quickRide';
import { rapido } from './rapido';
import { uber } from './uber';
import { yatriSathi } from './yatriSathi';

export const RIDE_PROVIDERS = [
  bharatTaxi,
  inDrive,
  meru,
  nammaYatri,
  ola,
  quickRide,
  rapido,
  uber,
  yatriSathi,
];
