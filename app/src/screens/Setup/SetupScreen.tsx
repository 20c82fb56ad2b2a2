import type { Me } from '@giveaway/core';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../stores/session.store';
import { HomeStep } from './HomeStep';
import { NameStep } from './NameStep';
import { SafetyStep } from './SafetyStep';

type Step = 'name' | 'home' | 'safety';

/** Each step is saved on the server, so an interrupted setup goes on where it stopped. */
function firstOpenStep(me: Me): Step {
  if (!me.displayName) return 'name';
  return me.homeLat === null ? 'home' : 'safety';
}

export default function SetupScreen(): ReactElement {
  const [step, setStep] = useState(firstOpenStep(useMe()));
  if (step === 'name') return <NameStep onDone={() => setStep('home')} />;
  if (step === 'home')
    return <HomeStep onBack={() => setStep('name')} onDone={() => setStep('safety')} />;
  return <SafetyStep onBack={() => setStep('home')} />;
}
