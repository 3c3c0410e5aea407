import { useEffect, useRef } from 'react';
import type { CSSProperties } from 'react';
import type { ConfettiProps } from '../../src/services/device/types';

const PIECE_COUNT = 60;
const areaStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
};

function dropPiece(area: HTMLElement, color: string | undefined) {
  const piece = area.appendChild(document.createElement('div'));
  piece.style.cssText = `position:absolute;top:-12px;left:${Math.random() * 100}%;width:10px;height:6px;border-radius:2px;background:${color}`;
  const transform = `translate(${Math.random() * 120 - 60}px, 70vh) rotate(${Math.random() * 720}deg)`;
  const fall = piece.animate(
    { transform: ['none', transform], opacity: [1, 1, 0] },
    { duration: 1400 + Math.random() * 1000, delay: Math.random() * 400 }
  );
  fall.onfinish = () => piece.remove();
}

export function Confetti({ colors }: ConfettiProps) {
  const area = useRef<HTMLDivElement>(null);
  useEffect(() => {
    for (let index = 0; area.current && index < PIECE_COUNT; index++) {
      dropPiece(area.current, colors[index % colors.length]);
    }
  }, [colors]);
  return <div ref={area} data-testid="confetti" style={areaStyle} />;
}
