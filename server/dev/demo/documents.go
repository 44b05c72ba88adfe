package demo

import (
	"bytes"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
)

func (seed *seeder) seedDocuments() {
	maya := seed.drivers[0].session.User
	shareDocument := func(daysAgo int, title string, fileID uuid.UUID, driverID *uuid.UUID) {
		seed.runAt(seed.now.AddDate(0, 0, -daysAgo), func() {
			seed.call(seed.manager, http.MethodPost, "/documents", contract.DocumentRequest{Title: title, FileID: fileID, DriverID: driverID}, nil)
		})
	}
	sharePDF := func(daysAgo int, driverID *uuid.UUID, title string, lines ...string) {
		shareDocument(daysAgo, title, seed.createFile(seed.manager, buildPDF(title, lines)), driverID)
	}
	sharePDF(12, nil, "Certificate of insurance", "Insured: Red Mesa Freight", "Policy: DEMO-0000", "A fictional sample. It is not proof of insurance.")
	sharePDF(11, nil, "What to do after a crash", "1. Stop, and turn on the four-way flashers.", "2. Call 911, and help anyone who is hurt.",
		"3. Set out the warning triangles.", "4. Call dispatch, and photograph the scene.")
	sharePDF(9, &maya.ID, "Cab card, Unit 214", "Registrant: Red Mesa Freight", "Plate: OK 4TR-881", "A fictional sample.")
	shareDocument(4, "Reflective tape placement", seed.createPhotoFile(seed.manager), nil)
	sharePDF(1, &maya.ID, "Bill of lading 4471", "From: Tulsa, OK", "To: Amarillo, TX", "22 pallets of paper goods, 38,400 lb")
}

// buildPDF returns a one-page PDF. title and lines must be ASCII without parentheses or backslashes.
func buildPDF(title string, lines []string) []byte {
	text := fmt.Sprintf("BT /F1 24 Tf 72 700 Td (%s) Tj /F1 13 Tf 24 TL T*", title)
	for _, line := range lines {
		text += fmt.Sprintf(" (%s) '", line)
	}
	text += " ET"
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(text), text),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}
	body := bytes.NewBufferString("%PDF-1.4\n")
	offsetTable := fmt.Sprintf("xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		offsetTable += fmt.Sprintf("%010d 00000 n \n", body.Len())
		fmt.Fprintf(body, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(body, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", offsetTable, len(objects)+1, body.Len())
	return body.Bytes()
}
