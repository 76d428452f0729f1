import { useState } from 'react';

import { DEFAULT_LOOK } from '@/look/look';
import { loadLook } from '@/look/lookStorage';

import { FreeTool } from '../tool/FreeTool';
import { ToolNotice } from '../tool/ToolNotice';

export function ToolPage() {
  const [initialLook, setInitialLook] = useState(null);

  async function openTool() {
    setInitialLook((await loadLook()) ?? DEFAULT_LOOK);
  }

  return initialLook ? (
    <FreeTool initialLook={initialLook} onEnd={() => setInitialLook(null)} />
  ) : (
    <ToolNotice onAccept={openTool} />
  );
}
