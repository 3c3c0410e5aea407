package web

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"html/template"
	"image"
	"image/color"
	"image/draw"
	"image/png"

	"github.com/boombuler/barcode"
	"github.com/boombuler/barcode/qr"
)

const (
	pixelsPerModule = 8
	// The margin is part of the image, so that a saved copy scans too.
	quietZonePixels = 4 * pixelsPerModule
)

// renderQR returns a data URL of a PNG that encodes content.
func renderQR(content string) (template.URL, error) {
	code, err := qr.Encode(content, qr.M, qr.Unicode)
	if err != nil {
		return "", fmt.Errorf("encode %d bytes as a QR code: %w", len(content), err)
	}
	size := code.Bounds().Dx() * pixelsPerModule
	scaled, err := barcode.Scale(code, size, size)
	if err != nil {
		return "", fmt.Errorf("scale the QR code to %d pixels: %w", size, err)
	}
	canvas := image.NewPaletted(scaled.Bounds().Inset(-quietZonePixels), color.Palette{color.White, color.Black})
	draw.Draw(canvas, scaled.Bounds(), scaled, image.Point{}, draw.Src)

	var encoded bytes.Buffer
	if err := png.Encode(&encoded, canvas); err != nil {
		return "", fmt.Errorf("encode the QR code as PNG: %w", err)
	}
	return template.URL("data:image/png;base64," + base64.StdEncoding.EncodeToString(encoded.Bytes())), nil
}
