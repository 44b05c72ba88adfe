package demo

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math"

	"github.com/google/uuid"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

// createFile uploads content as user and returns its ID.
func (seed *seeder) createFile(user contract.Session, content []byte) uuid.UUID {
	fileID := uuid.New()
	if request, err := apiclient.NewUploadRequest(fileID, content); err != nil {
		seed.err = err
	} else {
		seed.send(user, request, nil)
	}
	return fileID
}

func (seed *seeder) createImageFile(user contract.Session, picture image.Image) uuid.UUID {
	var content bytes.Buffer
	if err := (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&content, picture); err != nil {
		seed.err = err
	}
	return seed.createFile(user, content.Bytes())
}

// createSignatureFile uploads a drawn signature, whose shape depends on the user's name.
func (seed *seeder) createSignatureFile(user contract.Session) uuid.UUID {
	picture := image.NewRGBA(image.Rect(0, 0, 480, 160))
	fillRectangle(picture, picture.Bounds(), color.White)
	loopCount := float64(len(user.User.DisplayName) - 3)
	for progress := 0.0; progress < 1; progress += 0.0005 {
		angle := 2 * math.Pi * loopCount * progress
		height := 14 + 42*math.Pow(math.Cos(2*math.Pi*progress), 4)*(1-0.6*progress)
		x, y := 50+370*progress+22*math.Cos(angle)+0.3*height*math.Sin(angle), 90-14*progress-height*math.Sin(angle)
		fillCircle(picture, image.Pt(int(x), int(y)), 2, color.RGBA{15, 23, 42, 255})
	}
	return seed.createImageFile(user, picture)
}

// createPhotoFile uploads a drawing of a truck on a road.
func (seed *seeder) createPhotoFile(user contract.Session) uuid.UUID {
	picture := drawRoad()
	drawTruck(picture, image.Pt(120, 190))
	return seed.createImageFile(user, picture)
}

func drawRoad() *image.RGBA {
	picture := image.NewRGBA(image.Rect(0, 0, 640, 480))
	fillRectangle(picture, picture.Bounds(), color.RGBA{191, 219, 254, 255})
	fillCircle(picture, image.Pt(540, 90), 42, color.RGBA{253, 230, 138, 255})
	fillCircle(picture, image.Pt(110, 520), 290, color.RGBA{217, 164, 124, 255})
	fillCircle(picture, image.Pt(560, 620), 370, color.RGBA{196, 134, 98, 255})
	fillRectangle(picture, image.Rect(0, 330, 640, 480), color.RGBA{71, 85, 105, 255})
	for left := 20; left < 640; left += 110 {
		fillRectangle(picture, image.Rect(left, 416, left+60, 424), color.RGBA{248, 250, 252, 255})
	}
	return picture
}

func drawTruck(picture *image.RGBA, origin image.Point) {
	navy, black := color.RGBA{21, 45, 94, 255}, color.RGBA{15, 23, 42, 255}
	fillRectangle(picture, image.Rect(0, 0, 290, 130).Add(origin), color.White)
	fillRectangle(picture, image.Rect(0, 88, 290, 102).Add(origin), color.RGBA{37, 99, 235, 255})
	fillRectangle(picture, image.Rect(10, 130, 390, 148).Add(origin), black)
	fillRectangle(picture, image.Rect(300, 30, 370, 140).Add(origin), navy)
	fillRectangle(picture, image.Rect(360, 82, 408, 146).Add(origin), navy)
	fillRectangle(picture, image.Rect(330, 44, 364, 80).Add(origin), color.RGBA{219, 234, 254, 255})
	for _, left := range []int{42, 92, 262, 372} {
		fillCircle(picture, origin.Add(image.Pt(left, 156)), 23, black)
		fillCircle(picture, origin.Add(image.Pt(left, 156)), 10, color.RGBA{203, 213, 225, 255})
	}
}

func fillRectangle(picture draw.Image, bounds image.Rectangle, fill color.Color) {
	draw.Draw(picture, bounds, image.NewUniform(fill), image.Point{}, draw.Src)
}

func fillCircle(picture draw.Image, center image.Point, radius int, fill color.Color) {
	for offsetY := -radius; offsetY <= radius; offsetY++ {
		halfWidth := int(math.Sqrt(float64(radius*radius - offsetY*offsetY)))
		fillRectangle(picture, image.Rect(-halfWidth, offsetY, halfWidth+1, offsetY+1).Add(center), fill)
	}
}
