import type { MapTheme } from '@giveaway/core';

/** Quiet greys, so that the orange markers are the loudest thing on the map. */
export const palettes = {
  light: {
    land: '#F3F1ED',
    water: '#C9DFEA',
    green: '#DCEAD3',
    sand: '#F4ECD7',
    grounds: '#EEEAE3',
    building: '#E6E2DB',
    road: '#FFFFFF',
    roadEdge: '#E2DED6',
    highway: '#FFE9D4',
    highwayEdge: '#EFD3B8',
    rail: '#D3CFC8',
    border: '#B9B4AC',
    grid: '#E7E4DE',
    label: '#2A2A2A',
    mutedLabel: '#666666',
    waterLabel: '#3C6478',
  },
  dark: {
    land: '#2E2E2E',
    water: '#1B262D',
    green: '#2B372D',
    sand: '#38352D',
    grounds: '#323232',
    building: '#383838',
    road: '#474747',
    roadEdge: '#292929',
    highway: '#5C4B36',
    highwayEdge: '#292929',
    rail: '#424242',
    border: '#636363',
    grid: '#373737',
    label: '#E6E6E6',
    mutedLabel: '#B0B0B0',
    waterLabel: '#8FB0C2',
  },
};

export type Palette = (typeof palettes)[MapTheme];

export const LABEL_FAMILY = 'Map labels';
export const labelFont = (size: number): string => `${size}px "${LABEL_FAMILY}"`;
